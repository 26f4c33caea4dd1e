import { useState } from 'react';
import { useDispatch } from 'react-redux';
import { runImport } from './exchangeThunks';

/** Tracks one import: `progress` of the upload while it runs, then `report` or `error`. */
export const useFileImport = () => {
  const dispatch = useDispatch();
  const [state, setState] = useState({});

  const startImport = async request => {
    const onUploadProgress = ({ progress = 0 }) =>
      setState(current =>
        current.isImporting ? { ...current, progress } : current,
      );
    setState({ isImporting: true, progress: 0 });
    try {
      const report = await dispatch(
        runImport({ ...request, onUploadProgress }),
      );
      setState({ report });
    } catch (error) {
      setState({ error });
    }
  };

  return { ...state, startImport, resetImport: () => setState({}) };
};
