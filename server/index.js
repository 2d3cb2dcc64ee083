import { runServerProcess } from './runServerProcess.js';

await runServerProcess(async () => {
  const { loadConfig, readEnvironment } = await import('./config/loadConfig.js');
  const { startServer } = await import('./startServer.js');
  return startServer(loadConfig(readEnvironment()));
});
