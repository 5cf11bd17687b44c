import {useCallback} from 'react';
import {useNavigate} from 'react-router';
import {getPath} from './getPath.js';

export function useOpenScreen() {
  const navigate = useNavigate();
  return useCallback((name, params) => navigate(getPath(name, params)), [navigate]);
}
