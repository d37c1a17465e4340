export * from './chatContext';
export * from './patterns';
export * from './schemas';
export * from './threadTitle';
