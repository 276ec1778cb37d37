// One entry, so that the web build fetches the model as one chunk, when it is first needed.
export { extractScript } from '../../../core/extraction/extractScript';
export { surveyScript } from '../../../core/extraction/surveyScript';
