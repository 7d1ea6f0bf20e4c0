export interface GuidesTables {}
