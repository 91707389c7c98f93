export { type GeometryPicture, geometrySvg } from './geometrySvg';
