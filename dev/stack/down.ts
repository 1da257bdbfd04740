import { lockState } from './state.ts';

let outcome = 'Sulear is not running.';
await lockState(({ pid }) => {
  // A launcher suspended with Ctrl-Z must run again to hear the request.
  process.kill(pid, 'SIGCONT');
  process.kill(pid, 'SIGTERM');
  outcome = 'Sulear has stopped. Its data is kept.';
});
console.log(outcome);
