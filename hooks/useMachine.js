import { useSelector } from 'react-redux';
import { selectMachine } from '../services/machines/slice.js';
import { selectMemory } from '../services/memory/slice.js';
import { selectStatusLine } from '../services/status/line.js';
import { selectStatus } from '../services/status/slice.js';

export const useMachine = (id) => useSelector((state) => selectMachine(state, id));

export const useStatus = (id) => useSelector((state) => selectStatus(state, id));

export const useStatusLine = (id) => useSelector((state) => selectStatusLine(state, id, Date.now()));

export const useMemory = (id) => useSelector((state) => selectMemory(state, id));
