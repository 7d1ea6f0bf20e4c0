export interface PayoutsTables {}
