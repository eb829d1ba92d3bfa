// The published mock's modal is always visible and has no portal, and the mock lacks the ES module marker.
const publishedMock = require('@gorhom/bottom-sheet/mock');
const { Portal, PortalProvider } = require('@gorhom/portal');
const { useImperativeHandle, useState } = require('react');

function BottomSheetModal({
  ref,
  onChange,
  onDismiss,
  backdropComponent: Backdrop,
  children,
}) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present() {
      setIsPresented(true);
      onChange(0);
    },
    dismiss() {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return (
    isPresented && (
      <Portal>
        <Backdrop animatedIndex={{ get: () => 0 }} />
        {children}
      </Portal>
    )
  );
}

module.exports = {
  ...publishedMock,
  __esModule: true,
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
