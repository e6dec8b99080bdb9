import { act, fireEvent, screen } from "@testing-library/react-native";
import { Modal, Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import { Dialog } from "@/components/common/Dialog";
import { Sheet } from "@/components/common/Sheet";
import { currentApp, settle, show } from "../support/app";

const windows = () => ({
  modals: screen.UNSAFE_queryAllByType(Modal).length,
  layers: screen.UNSAFE_queryAllByType(FullWindowOverlay).length,
});
const TWO = Platform.OS === "ios" ? { modals: 1, layers: 1 } : { modals: 2, layers: 0 };

function Overlays({ sheet = true, inner = false, beside = false, onClose = () => {} }) {
  return (
    <>
      <Sheet visible={sheet} title="Sheet" onClose={onClose}>
        <Dialog visible={inner} title="Inner" onClose={onClose} />
      </Sheet>
      <Dialog visible={beside} title="Beside" onClose={onClose} />
    </>
  );
}

it.each(["inner", "beside"])("opens a dialog (%s) over a sheet, and closes both", async (where) => {
  await show(<Overlays />);
  screen.rerender(<Overlays {...{ [where]: true }} />);
  expect(windows()).toEqual(TWO);
  expect(screen.getByText(RegExp(where, "i"))).toBeVisible();
  screen.rerender(<Overlays sheet={false} />);
  expect(windows()).toEqual({ modals: 0, layers: 0 });
  screen.rerender(<Overlays sheet={false} beside />);
  expect(windows()).toEqual({ modals: 1, layers: 0 });
});

it("shows a toast once, in the topmost window", async () => {
  await show(<Overlays />);
  act(() => currentApp().device.notify({ key: "sync.storageFull" }));
  screen.rerender(<Overlays beside />);
  await settle();
  const toast = screen.getByTestId("toast");
  expect(
    screen
      .UNSAFE_getAllByType(Dialog)
      .at(-1)
      .findAll((node) => node === toast)
  ).toHaveLength(1);
});

it("closes on Android's back button", async () => {
  const onClose = jest.fn();
  await show(<Overlays onClose={onClose} />);
  fireEvent(screen.UNSAFE_getByType(Modal), "requestClose");
  expect(onClose).toHaveBeenCalledTimes(1);
});
