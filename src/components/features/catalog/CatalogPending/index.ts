export {CatalogPending} from './CatalogPending';
