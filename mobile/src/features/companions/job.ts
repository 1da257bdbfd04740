import { startNetworkJob, eachMinuteInFront, type NetworkJob } from '../../data/network-job';
import type { Attach } from '../../data/workspace';
import { useSessionExpired } from '../account';
import { fetchReceived } from './api';
import { useInvitations } from './store';

let job: NetworkJob | undefined;

export function lookForInvitations(): void {
  void job?.wake();
}

export const attachInvitations: Attach = () => {
  const { wake, stop } = (job = startNetworkJob(async signal => {
    if (!useSessionExpired.getState()) {
      useInvitations.setState(await fetchReceived(signal), true);
    }
  }));
  const stopLooking = eachMinuteInFront(wake);
  return async () => {
    stopLooking();
    await stop();
    useInvitations.setState([], true);
  };
};
