import { createContext, useContext } from 'react';

export const ToastContext = createContext(null);

/** `say(title)` confirms something. `complain(problem)` shows a problem, if there is one. */
export const useToast = () => useContext(ToastContext);
