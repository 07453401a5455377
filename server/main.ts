import type { AddressInfo } from 'node:net';

import { createServer } from './createServer';
import { listFeedback } from './listFeedback';
import { dataDirOf, readSettings } from './settings';

const HELP = `Usage: protocol-quiz-study [feedback | --help]

With no argument, serves the web app and its backend.
  feedback   Prints the bug reports and feedback that have arrived.

Settings, from the environment:
  HOST, PORT           Where to listen (127.0.0.1, 4310).
  DATA_DIR             Where feedback is kept (~/.protocol-quiz-study).
  WEB_DIR              The web build to serve.
  MODEL_URL            An OpenAI-compatible server, such as http://127.0.0.1:8080/v1.
  MODEL_NAME           Its model. With neither, the built-in writer serves.
  MODEL_API_KEY        Its key, if it needs one.
  MODEL_CONCURRENCY    Requests that the model works on at once (1).
  ANSWER_WITHIN_MS     When to answer with what has been written so far (25000).
  GENERATE_PER_MINUTE  Rate limit for each address (1200).
  FEEDBACK_PER_MINUTE  Rate limit for each address (30).
  TRUSTED_PROXIES      Addresses or ranges whose X-Forwarded-For is believed.
  ALLOWED_ORIGINS      Other web origins that may call the backend.`;

async function serve(): Promise<void> {
  const settings = readSettings(process.env);
  const app = await createServer(settings);
  await app.listen({ host: settings.host, port: settings.port }).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new Error(`Port ${settings.port} is in use. Stop what is using it, or set PORT to another.`);
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void app.close());

  const { port } = app.server.address() as AddressInfo;
  const host = settings.host.includes(':') ? `[${settings.host}]` : settings.host;
  console.log(`Protocol Quiz Study is at http://${host}:${port}`);
  console.log(
    settings.model
      ? `Questions are written by ${settings.model.name}.`
      : 'No model is set, so the built-in writer writes the questions.',
  );
  console.log(`Feedback is kept in ${settings.dataDir}`);
}

async function main([command, ...rest]: string[]): Promise<void> {
  if (command === undefined) return serve();
  if (command === '--help' || command === '-h') return console.log(HELP);
  if (command === 'feedback' && !rest.length) return console.log(await listFeedback(dataDirOf(process.env)));
  throw new Error(`Unknown argument: ${[command, ...rest].join(' ')}\n\n${HELP}`);
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
