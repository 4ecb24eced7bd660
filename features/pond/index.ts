export * from './catalogue';
export * from './pondRepository';
export * from './pondStore';
