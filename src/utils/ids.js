import { v4 as generateUuid } from 'uuid';

export const createId = () => generateUuid();
