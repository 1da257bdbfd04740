import { z } from 'zod';
import { Refusal } from '../../http/refusal.ts';
import { ANY_MODEL, type Settings } from '../../settings/settings.ts';

/** What llama.cpp and vLLM pass to a model's template. Their older versions read nothing else. */
const TEMPLATE_SWITCH = { chat_template_kwargs: { enable_thinking: false } };

/**
 * How to ask, best first. Thinking counts against `max_tokens`, and a draft needs none. A server
 * that refuses one, or a model that thinks through its tokens anyway, gets the next. Those have
 * no cap but the time limit, because vLLM refuses a cap beyond the model's context.
 */
const DIALECTS = [
  // The cap is enough for the longest draft, and stops a model that repeats itself.
  { ...TEMPLATE_SWITCH, reasoning_effort: 'none', max_tokens: 4096 },
  { ...TEMPLATE_SWITCH, reasoning_effort: 'low' },
  {},
];
const BAD_REQUEST = ['HTTP_400', 'HTTP_422'];

/** Ollama also lists models that cannot chat, and ones that it would run on its makers' servers. */
const UNFIT_MODEL = /embed|[:-]cloud$/i;

const modelsSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

const textSchema = z.string().trim().catch('');
const choiceSchema = z.object({
  finish_reason: textSchema,
  message: z.object({ content: textSchema, reasoning: textSchema, reasoning_content: textSchema }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema) });

interface Question<Answer> {
  system: string;
  user: string;
  schema: z.ZodType<Answer>;
}

/** What the model said after its thinking, or null if the thinking left it no room. */
function spokenIn({ finish_reason, message }: z.infer<typeof choiceSchema>): string | null {
  const { content } = message;
  const thoughts = message.reasoning || message.reasoning_content;
  if (finish_reason === 'length' && (thoughts || !content || content.startsWith('<think>'))) {
    return null;
  }
  // A server that expects thoughts may file the whole answer under them.
  return (content || thoughts).split('</think>').at(-1)!;
}

/** Asks a self-hosted server that speaks OpenAI's chat completions: llama.cpp, Ollama or vLLM. */
export class ChatClient {
  /** The dialect that last worked. */
  private firstDialect = 0;

  constructor(
    private readonly url: string,
    private readonly settings: Pick<Settings, 'AI_MODEL' | 'AI_API_KEY' | 'AI_TIMEOUT_SECONDS'>,
  ) {}

  /** The model's answer, or null when it is not JSON of the schema. */
  async ask<Answer>(question: Question<Answer>, hangUp: AbortSignal): Promise<Answer | null> {
    const timeout = AbortSignal.timeout(this.settings.AI_TIMEOUT_SECONDS * 1000);
    const spoken = await this.complete(question, AbortSignal.any([hangUp, timeout])).catch(
      cause => {
        throw new Refusal('unavailable', 'The AI server is not answering.', { cause });
      },
    );
    try {
      // Some models fence the JSON, whatever format was asked for.
      return question.schema.parse(
        JSON.parse(spoken.slice(spoken.indexOf('{'), spoken.lastIndexOf('}') + 1)),
      );
    } catch {
      return null;
    }
  }

  private async complete(
    { system, user, schema }: Question<unknown>,
    signal: AbortSignal,
  ): Promise<string> {
    const request = {
      model: await this.chooseModel(signal),
      messages: [
        { role: 'system', content: system },
        { role: 'user', content: user },
      ],
      response_format: {
        type: 'json_schema',
        json_schema: { name: 'answer', strict: true, schema: z.toJSONSchema(schema) },
      },
      temperature: 0.4,
      stream: false,
    };
    for (let dialect = this.firstDialect; dialect < DIALECTS.length; dialect++) {
      try {
        const answer = await this.call('chat/completions', signal, {
          ...request,
          ...DIALECTS[dialect],
        });
        const [choice] = completionSchema.parse(answer).choices;
        const spoken = choice ? spokenIn(choice) : '';
        if (spoken !== null) {
          this.firstDialect = dialect;
          return spoken;
        }
      } catch (error) {
        const { code = '' } = error as NodeJS.ErrnoException;
        if (!BAD_REQUEST.includes(code) || dialect === DIALECTS.length - 1) {
          throw error;
        }
      }
    }
    return '';
  }

  private async chooseModel(signal: AbortSignal): Promise<string> {
    const { AI_MODEL } = this.settings;
    if (AI_MODEL !== ANY_MODEL) {
      return AI_MODEL;
    }
    // A proxy may pass on completions alone, to a server that takes any name.
    const list = modelsSchema.safeParse(await this.call('models', signal).catch(() => null));
    const names = list.data?.data.map(({ id }) => id).filter(id => !UNFIT_MODEL.test(id)) ?? [];
    return names.includes(ANY_MODEL) ? ANY_MODEL : (names[0] ?? ANY_MODEL);
  }

  private async call(path: string, signal: AbortSignal, body?: object): Promise<unknown> {
    // Servers' manuals give their address bare, with /v1, or with the whole path.
    const url = new URL(this.url);
    url.pathname = `${url.pathname.replace(/(\/chat\/completions)?\/?$/, '') || '/v1'}/${path}`;
    const { AI_API_KEY } = this.settings;
    const response = await fetch(url, {
      method: body ? 'POST' : 'GET',
      headers: {
        'content-type': 'application/json',
        ...(AI_API_KEY && { authorization: `Bearer ${AI_API_KEY}` }),
      },
      body: JSON.stringify(body),
      signal,
    });
    if (!response.ok) {
      await response.body?.cancel();
      // Logs keep an error's code and drop its message.
      throw Object.assign(new Error('Refused'), { code: `HTTP_${response.status}` });
    }
    return response.json();
  }
}
