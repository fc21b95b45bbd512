/** Each export is a feature's text, addressed as `t('<export name>.<key>')`. */
export { common } from './common';
export { home } from './home';
export { location } from './location';
export { restAreas } from './restAreas';
export { map } from './map';
export { roads } from './roads';
export { live } from './live';
export { weather } from './weather';
export { fare } from './fare';
export { trip } from './trip';
export { complaints } from './complaints';
export { complaintForm } from './complaintForm';
export { news } from './news';
export { callCentre } from './callCentre';
export { relatedApps } from './relatedApps';
export { more } from './more';
export { about } from './about';
