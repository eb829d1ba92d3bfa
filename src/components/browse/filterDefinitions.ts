import { WHOLE_CATALOGUE } from '../../domain/browse/browseAccess';
import type { BrowseSelection, Collection } from '../../types/browse';
import type {
  FilterOptions,
  Platform,
  RuntimeBand,
  ViewerAccess,
} from '../../types/catalogue';
import {
  formatGenre,
  formatViewerAge,
  KIND_LABELS,
} from '../../utils/formatTitle';
import { capitalizeText } from '../../utils/text';

export type FilterName = keyof BrowseSelection;

export interface FilterChoice {
  value: string | number;
  label: string;
}

export interface FilterDefinition {
  name: FilterName;
  label: string;
  choices: FilterChoice[];
}

const RUNTIME_BAND_LABELS: Record<RuntimeBand, string> = {
  'under-90': 'Under 90 min',
  '90-120': '90–120',
  'over-120': 'Over 120',
};

const VIEWER_AGES = [4, 6, 8, 10, 12, 15];

function buildChoices(labels: Record<string, string>): FilterChoice[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Lists the viewer's platforms, then the whole catalogue, then the region's other platforms. */
export function buildPlatformChoices(
  platforms: readonly Platform[],
  { platformIds }: ViewerAccess,
): FilterChoice[] {
  const choices = platforms.map(({ id, name }) => ({ value: id, label: name }));
  return [
    ...choices.filter(({ value }) => platformIds.includes(value)),
    { value: WHOLE_CATALOGUE, label: 'Whole catalogue' },
    ...choices.filter(({ value }) => !platformIds.includes(value)),
  ];
}

/** Until `options` has loaded, mood, genre, decade and language have no choices. */
export function buildFilterDefinitions(
  options: FilterOptions | undefined,
  platformChoices: FilterChoice[],
): FilterDefinition[] {
  const {
    moods = [],
    genres = [],
    decades = [],
    languages = [],
  } = options ?? {};
  return [
    { name: 'platformId', label: 'Platform', choices: platformChoices },
    {
      name: 'mood',
      label: 'Mood',
      choices: moods.map(value => ({ value, label: capitalizeText(value) })),
    },
    {
      name: 'viewerAge',
      label: 'Age',
      choices: VIEWER_AGES.map(value => ({
        value,
        label: formatViewerAge(value),
      })),
    },
    { name: 'kind', label: 'Type', choices: buildChoices(KIND_LABELS) },
    {
      name: 'genre',
      label: 'Genre',
      choices: genres.map(value => ({ value, label: formatGenre(value) })),
    },
    {
      name: 'decade',
      label: 'Decade',
      choices: [...decades]
        .sort((first, second) => second - first)
        .map(value => ({ value, label: `${value}s` })),
    },
    {
      name: 'runtimeBand',
      label: 'Runtime',
      choices: buildChoices(RUNTIME_BAND_LABELS),
    },
    {
      name: 'language',
      label: 'Language',
      choices: languages.map(({ code, name }) => ({
        value: code,
        label: name,
      })),
    },
  ];
}

export interface ActiveFilter {
  name: FilterName;
  label: string;
}

/** A value that is no longer among the choices is its own label, so that it stays removable. */
export function listActiveFilters(
  filters: BrowseSelection,
  definitions: readonly FilterDefinition[],
  collections: readonly Collection[],
): ActiveFilter[] {
  const choicesByName = new Map<string, FilterChoice[]>([
    ...definitions.map(({ name, choices }) => [name, choices] as const),
    [
      'collection',
      collections.map(({ id, name }) => ({ value: id, label: name })),
    ],
  ]);
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => ({
      name: name as FilterName,
      label:
        choicesByName.get(name)?.find(choice => choice.value === value)
          ?.label ?? String(value),
    }));
}
