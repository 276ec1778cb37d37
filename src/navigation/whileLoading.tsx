import { Suspense, type ReactElement, type ReactNode } from 'react';
import { Loading } from '../components/kit/Loading';
import { StageFrame } from '../components/stageFrame/StageFrame';

const EMPTY_STAGE = (
  <StageFrame>
    <Loading />
  </StageFrame>
);

export const whileLoading = ({ children }: { children: ReactNode }): ReactElement => (
  <Suspense fallback={EMPTY_STAGE}>{children}</Suspense>
);
