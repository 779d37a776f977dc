import {z} from 'zod';

const settingSchema = z.string().trim().min(1);

const appConfigSchema = z.object({
  firebase: z.object({
    apiKey: settingSchema,
    appId: settingSchema,
    projectId: settingSchema,
  }),
  googleWebClientId: settingSchema,
});

type AppConfig = z.infer<typeof appConfigSchema>;

export function parseAppConfig(config: unknown): AppConfig {
  const result = appConfigSchema.safeParse(config);
  if (!result.success) {
    const settingNames = result.error.issues.map(({path}) => path.join('.'));
    throw new Error(
      `app.config.json has no value for ${settingNames.join(', ')}. See docs/release.md.`,
    );
  }
  return result.data;
}
