export * from './ListGroup';
