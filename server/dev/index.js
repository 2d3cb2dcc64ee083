import { runServerProcess } from '../runServerProcess.js';

const { url } = await runServerProcess(async () => {
  const { startDevServer } = await import('./startDevServer.js');
  return startDevServer();
});
console.log(`Fadeline API listening at ${url}`);

const { seedDemoAccounts } = await import('./demo/seedDemoAccounts.js');
await seedDemoAccounts({ apiUrl: url }).then(
  () => console.log('Demo accounts are ready'),
  (error) => console.error('Seeding the demo accounts failed:', error),
);
