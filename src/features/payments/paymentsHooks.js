import { useSelector } from 'react-redux';
import { useIsCollectionLoading } from '../records/recordsHooks';
import {
  selectDocumentPayments,
  selectDocumentWriteOffs,
} from './paymentsSelectors';

export const useDocumentPayments = documentId => {
  useIsCollectionLoading('payment');
  return useSelector(state => selectDocumentPayments(state, documentId));
};

export const useDocumentWriteOffs = documentId => {
  useIsCollectionLoading('writeOff');
  return useSelector(state => selectDocumentWriteOffs(state, documentId));
};
