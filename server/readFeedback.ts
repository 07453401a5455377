import { listFeedback } from './listFeedback';
import { dataDirOf } from './settings';

void listFeedback(dataDirOf(process.env)).then(console.log);
