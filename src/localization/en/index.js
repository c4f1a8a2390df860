export {childForm} from './childForm';
export {childHome} from './childHome';
export {children} from './children';
export {common} from './common';
export {criteria} from './criteria';
export {signIn} from './signIn';
export {startup} from './startup';
export {teaching} from './teaching';
