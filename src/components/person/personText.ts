import type { Person, Title } from '../../types/catalogue';
import { joinMeta } from '../../utils/formatTitle';
import { formatCount } from '../../utils/text';

const ROLE_LABELS: Record<Person['roles'][number], string> = {
  director: 'Director',
  cast: 'Actor',
};

export function formatRoles({ roles }: Person): string {
  return joinMeta(roles.map(role => ROLE_LABELS[role]));
}

/** Returns "4 films" if all of `titles` are films, else "4 titles". */
export function formatTitleCount(titles: readonly Title[]): string {
  return formatCount(
    titles.length,
    titles.every(({ kind }) => kind === 'movie') ? 'film' : 'title',
  );
}
