export * from './catalogue';
export * from './pondRepository';
export * from './pondStore';
export * from './strings';
