export {CatalogSync} from './CatalogSync';
