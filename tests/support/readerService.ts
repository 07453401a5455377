import { createNodeReader } from '@/reader/hosts/node';

/** Takes the place of services/reader where there is no web view. */
export const documentReader = createNodeReader();
export const ReaderViews = () => null;
