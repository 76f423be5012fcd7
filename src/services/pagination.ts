export const PAGE_ROW_COUNT = 30;
