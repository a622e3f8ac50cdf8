export const SAFETY_NOTICE =
  'Rights of way can be diverted, obstructed or difficult in some seasons. Follow local signage, check conditions before you set off, and carry a paper map and compass on remote or high ground.';

export const PRIVACY_NOTICE =
  'Fingerpost has no account and collects no data. Your walks, chats and position stay on this phone. It goes online only for map images, so their provider can see which areas you look at.';

/** `action` completes "Couldn’t …", as in "delete the walk". */
export function describeWriteFailure(action: string): string {
  return `Couldn’t ${action}. Check that the phone has free storage, then try again.`;
}
