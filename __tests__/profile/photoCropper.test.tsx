import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {EditProfileScreen} from '../../src/screens/profile/EditProfileScreen';
import {uploadPhoto} from '../../src/services/api/uploadPhoto';
import {
  clampCropArea,
  convertToJpeg,
  readPhotoSize,
} from '../../src/services/photoConversion';
import {renderScreen} from '../support';

jest.mock('../../src/services/api/uploadPhoto');
jest.mock('../../src/services/photoConversion', () => ({
  ...jest.requireActual('../../src/services/photoConversion'),
  readPhotoSize: jest.fn(),
  convertToJpeg: jest.fn(),
}));

const COPY_URI = 'file:///tmp/picked.heic';
const deleteCopy = jest.fn();

function pickPhoto(): void {
  renderScreen(EditProfileScreen, {
    services: {
      photoLibrary: {
        pickPhoto: async () => ({outcome: 'selected', uri: COPY_URI}),
        deleteCopy,
      },
    },
  });
  fireEvent.press(screen.getAllByRole('button', {name: '写真を追加'})[0]);
}

beforeEach(() => {
  jest.clearAllMocks();
  readPhotoSize.mockResolvedValue({width: 900, height: 600});
  convertToJpeg.mockResolvedValue({uri: 'file:///photo.jpg', bytes: []});
  uploadPhoto.mockResolvedValue({id: 'photo-1'});
});

it("crops the centre by default and deletes the picker's copy", async () => {
  pickPhoto();
  fireEvent(await screen.findByTestId('crop-viewport'), 'layout', {
    nativeEvent: {layout: {width: 340, height: 500}},
  });

  fireEvent.press(screen.getByRole('button', {name: 'この写真を使う'}));

  await screen.findByRole('button', {name: '写真1'});
  expect(convertToJpeg).toHaveBeenCalledWith(COPY_URI, {
    originX: 150,
    originY: 0,
    width: 600,
    height: 600,
  });
  expect(deleteCopy.mock.calls).toEqual([[COPY_URI]]);
});

it('deletes the copy and uploads nothing when the crop is cancelled', async () => {
  pickPhoto();
  await screen.findByText('写真の位置を調整');

  fireEvent.press(screen.getByRole('button', {name: '戻る'}));

  expect(deleteCopy.mock.calls).toEqual([[COPY_URI]]);
  expect(uploadPhoto).not.toHaveBeenCalled();
  expect(screen.queryByText('写真の位置を調整')).toBeNull();
});

it('deletes the copy of an unreadable photo', async () => {
  readPhotoSize.mockRejectedValue(new Error('decoding failed'));

  pickPhoto();

  await waitFor(() => expect(deleteCopy.mock.calls).toEqual([[COPY_URI]]));
});

it('moves a fractional crop area inside the photo', () => {
  const area = {originX: 300.6, originY: -0.7, width: 600, height: 600.4};

  expect(clampCropArea(area, {width: 900, height: 600})).toEqual({
    originX: 300,
    originY: 0,
    width: 600,
    height: 600,
  });
});
