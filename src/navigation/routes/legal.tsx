import type {LegalDocumentName} from '../../hooks/legal/useLegalDocument';
import {LegalScreen} from '../../screens/legal/LegalScreen';
import {Stack} from '../Stack';

declare global {
  namespace ReactNavigation {
    interface RootParamList {
      Legal: {document: LegalDocumentName};
    }
  }
}

export const legalScreen = (
  <Stack.Screen name="Legal" component={LegalScreen} />
);
