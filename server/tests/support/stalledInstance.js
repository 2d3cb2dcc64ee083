// An instance whose analyses never finish, so that a test can kill it during one.
import { startDevServer } from '../../dev/startDevServer.js';
import { createFakeAnalyzer } from './fakeAnalyzer.js';

const photoAnalyzer = createFakeAnalyzer();
photoAnalyzer.onAnalyze = () => new Promise(() => console.log('analysis started'));

await startDevServer({ photoAnalyzer, analysis: { jobTimeoutSeconds: 1, retryDelaySeconds: 0 } });
