import type { AssistantService } from '../../src/services/assistant/assistantService';
import type { CatalogueSource } from '../../src/services/catalogue/catalogueSource';
import { ApiError } from '../../src/services/http/client';
import type {
  AssistantReply,
  AssistantRequest,
} from '../../src/types/conversation';

export const FAKE_ASSISTANT_MODES = [
  'canned',
  'unverifiable',
  'refusal',
  'no-response',
] as const;

type FakeAssistantMode = (typeof FAKE_ASSISTANT_MODES)[number];

export interface FakeAssistantService extends AssistantService {
  /** Every request received, oldest first. */
  requests: AssistantRequest[];
  getMode(): FakeAssistantMode;
  setMode(mode: FakeAssistantMode): void;
  /** Answers the next request with the canned reply overridden by `fields`. */
  enqueueReply(fields: Partial<AssistantReply>): void;
}

const MAX_CARDS = 8;
const UNVERIFIABLE_TITLE_IDS = ['unknown-title-1', 'unknown-title-2'];
const CRITERION_DEFAULTS = {
  value: '',
  minimum: null,
  maximum: null,
  isNegated: false,
};
const EMPTY_STATE: AssistantReply['state'] = {
  criteria: [],
  requestText: '',
  sceneDescription: null,
  sceneHints: [],
  focusKeys: [],
  lastQuestion: null,
  shownTitleIds: [],
  namedTitleIds: [],
  relaxableType: null,
};

/** Suggests the first titles of `catalogue`, leaving the journal and skips to the phone's check. */
export function createFakeAssistantService(
  catalogue: CatalogueSource,
): FakeAssistantService {
  let mode: FakeAssistantMode = 'canned';
  const requests: AssistantRequest[] = [];
  const queuedReplies: Partial<AssistantReply>[] = [];

  async function buildCannedReply({
    context: { region, platformIds, bundleRoute = false, date },
    messages,
    state,
  }: AssistantRequest): Promise<AssistantReply> {
    const access = { region, platformIds, bundleRoute, date };
    const { items } = await catalogue.browseTitles({}, access, 1);
    const shownIds = messages.flatMap(message => message.cardTitleIds ?? []);
    const titles = items
      .filter(title => !shownIds.includes(title.id))
      .slice(0, MAX_CARDS);
    const titleIds =
      mode === 'unverifiable'
        ? UNVERIFIABLE_TITLE_IDS
        : titles.map(title => title.id);
    const criteria = (state?.criteria ?? []).map(criterion => ({
      ...CRITERION_DEFAULTS,
      ...criterion,
    }));
    return {
      intent: 'recommend',
      text: 'Here is what I would put on tonight.',
      cards: titleIds.map(titleId => ({
        titleId,
        reason: 'A safe bet.',
        highlights: ['safe bet'],
      })),
      subjectTitleIds: [],
      followUpPrompts: ['More like these', 'Something shorter'],
      titles,
      state: { ...EMPTY_STATE, criteria },
      chips: criteria,
      opinion: null,
      listRequest: null,
    };
  }

  return {
    requests,
    async getReply(request) {
      requests.push(request);
      if (mode === 'refusal') {
        throw new ApiError(503);
      }
      if (mode === 'no-response') {
        return new Promise<never>(() => {});
      }
      return { ...(await buildCannedReply(request)), ...queuedReplies.shift() };
    },
    getMode: () => mode,
    setMode(nextMode) {
      mode = nextMode;
    },
    enqueueReply(fields) {
      queuedReplies.push(fields);
    },
  };
}
