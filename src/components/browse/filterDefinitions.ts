import type {
  BrowseFilters,
  FilterOptions,
  RuntimeBand,
  TitleKind,
} from '../../types/catalogue';
import { formatGenre, KIND_LABELS } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';

export type FilterName = keyof BrowseFilters;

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

const KIND_NOUNS: Record<TitleKind, [singular: string, plural: string]> = {
  movie: ['film', 'films'],
  series: ['series', 'series'],
  documentary: ['documentary', 'documentaries'],
  comedy: ['stand-up show', 'stand-up shows'],
  theatre: ['stage show', 'stage shows'],
  concert: ['concert', 'concerts'],
};

function buildChoices(labels: Record<string, string>): FilterChoice[] {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}

/** Until `options` has loaded, genre, decade and language have no choices. */
export function buildFilterDefinitions(
  options: FilterOptions | undefined,
): FilterDefinition[] {
  const { genres = [], decades = [], languages = [] } = options ?? {};
  return [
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

export function hasActiveFilter(filters: BrowseFilters): boolean {
  return Object.values(filters).some(value => value !== undefined);
}

/** Returns "86 films" or, without a `kind`, "86 titles". */
export function formatResultCount(count: number, kind?: TitleKind): string {
  return kind
    ? formatCount(count, ...KIND_NOUNS[kind])
    : formatCount(count, 'title');
}
