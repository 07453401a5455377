import { useEffect, useState } from 'react';

import { outside } from '@/tests/routes/support/phone';

/** Takes the place of the hidden web view. */
export default function ReaderPage({ dom, ...props }) {
  const [actions] = useState(props);
  useEffect(() => outside.loadReaderPage(actions), [actions]);
  return null;
}
