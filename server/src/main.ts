import { runCommand } from './command';
import { readConfig } from './config';
import { closeOnSignal, createServer } from './server';

await runCommand(async () => {
  const config = readConfig(process.env);
  const { app } = await createServer(config, { level: 'info' });
  closeOnSignal(app);
  await app.listen({ host: config.host, port: config.port });
});
