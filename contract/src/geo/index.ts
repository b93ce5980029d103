export * from './border';
export {metresBetween} from './distance';
export * from './foreignTowns';
export * from './localities';
export * from './sun';
export * from './words';
