// Extends the library's published mock, which omits footers and the ES module marker.
const publishedMock = require('@gorhom/bottom-sheet/mock');

class BottomSheetWithFooter extends publishedMock.default {
  render() {
    const { children, footerComponent: Footer } = this.props;
    return (
      <>
        {children}
        {Footer && <Footer />}
      </>
    );
  }
}

module.exports = {
  ...publishedMock,
  __esModule: true,
  default: BottomSheetWithFooter,
  BottomSheetFooter: ({ children }) => children,
};
