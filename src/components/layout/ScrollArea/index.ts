export * from './ScrollArea';
export * from './useScrollEdges';
