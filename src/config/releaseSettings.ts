import * as v from 'valibot';

/** Who runs the service. Both stores require all three. */
export interface OperatorDetails {
  contactEmail: string;
  privacyUrl: string;
  termsUrl: string;
}

export interface ReleaseSettings {
  /** Without a trailing slash. */
  serverUrl: string;
  operator: OperatorDetails;
}

const httpsUrlSchema = v.message(
  v.pipe(v.string(), v.startsWith('https://'), v.url()),
  'must be a URL that starts with https://',
);

const variablesSchema = v.object({
  EXPO_PUBLIC_SERVER_URL: httpsUrlSchema,
  EXPO_PUBLIC_CONTACT_EMAIL: v.message(
    v.pipe(v.string(), v.email()),
    'must be an email address',
  ),
  EXPO_PUBLIC_PRIVACY_URL: httpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: httpsUrlSchema,
});

export function parseReleaseSettings(
  variables: Record<keyof typeof variablesSchema.entries, string | undefined>,
): ReleaseSettings {
  const result = v.safeParse(variablesSchema, variables, {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const problems = result.issues.map(
      issue =>
        `${v.getDotPath(issue)} ${issue.message}, received ${JSON.stringify(issue.input)}`,
    );
    throw new Error(`Invalid release settings:\n${problems.join('\n')}`);
  }
  const { output } = result;
  return {
    serverUrl: output.EXPO_PUBLIC_SERVER_URL.replace(/\/+$/, ''),
    operator: {
      contactEmail: output.EXPO_PUBLIC_CONTACT_EMAIL,
      privacyUrl: output.EXPO_PUBLIC_PRIVACY_URL,
      termsUrl: output.EXPO_PUBLIC_TERMS_URL,
    },
  };
}

/** Metro inlines a variable only where it is spelt out as `process.env.NAME`. */
export function readReleaseSettings(): ReleaseSettings {
  return parseReleaseSettings({
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL,
    EXPO_PUBLIC_PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
    EXPO_PUBLIC_TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
  });
}
