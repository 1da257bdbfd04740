import { z } from 'zod';
import { Refusal } from '../../http/refusal.ts';
import type { Settings } from '../../settings/settings.ts';

/** Enough for the longest draft; it stops a model that repeats itself. */
const MAX_TOKENS = 4096;

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
});

interface Question<Answer> {
  system: string;
  user: string;
  schema: z.ZodType<Answer>;
}

/** Asks a self-hosted server that speaks OpenAI's chat completions, such as llama.cpp or Ollama. */
export class ChatClient {
  private readonly endpoint: URL;

  constructor(
    url: string,
    private readonly settings: Pick<Settings, 'AI_MODEL' | 'AI_API_KEY' | 'AI_TIMEOUT_SECONDS'>,
  ) {
    // Servers' manuals give their address bare, with /v1, or with the whole path.
    this.endpoint = new URL(url);
    const base = this.endpoint.pathname.replace(/(\/chat\/completions)?\/?$/, '');
    this.endpoint.pathname = `${base || '/v1'}/chat/completions`;
  }

  /** The model's answer, or null when it is not JSON of the schema. */
  async ask<Answer>(
    { system, user, schema }: Question<Answer>,
    hangUp: AbortSignal,
  ): Promise<Answer | null> {
    const content = await this.complete(hangUp, {
      model: this.settings.AI_MODEL,
      messages: [
        { role: 'system', content: system },
        { role: 'user', content: user },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(schema) },
      },
      temperature: 0.4,
      max_tokens: MAX_TOKENS,
      stream: false,
    }).catch(cause => {
      throw new Refusal('unavailable', 'The AI server is not answering.', { cause });
    });
    // Some models think aloud first, or fence the JSON, whatever format was asked for.
    const spoken = content.split('</think>').at(-1)!;
    try {
      return schema.parse(
        JSON.parse(spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1)),
      );
    } catch {
      return null;
    }
  }

  private async complete(hangUp: AbortSignal, body: object): Promise<string> {
    const { AI_API_KEY, AI_TIMEOUT_SECONDS } = this.settings;
    const response = await fetch(this.endpoint, {
      method: 'POST',
      headers: {
        'content-type': 'application/json',
        ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` }),
      },
      body: JSON.stringify(body),
      signal: AbortSignal.any([hangUp, AbortSignal.timeout(AI_TIMEOUT_SECONDS * 1000)]),
    });
    if (!response.ok) {
      await response.body?.cancel();
      // Logs keep an error's code and drop its message.
      throw Object.assign(new Error('Refused'), { code: `HTTP_${response.status}` });
    }
    return completionSchema.parse(await response.json()).choices[0]?.message.content ?? '';
  }
}
