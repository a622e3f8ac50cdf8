export const SAFETY_NOTICE =
  'Rights of way can be diverted, obstructed or difficult in some seasons. Follow local signage, check conditions before you set off, and carry a paper map and compass on remote or high ground.';
