"""Reduces a tile to a palette.

Pillow's quantizers average similar colours, which gives one forest a different green in each
tile and merges the pale land covers. This one picks colours that occur in the image, so large
areas keep their exact colour.
"""

import numpy as np
from PIL import Image

# Large enough that no opaque colour is replaced by a translucent one, or the reverse.
ALPHA_WEIGHT = 20


def quantize_image(image: Image.Image, max_color_count: int) -> Image.Image:
    """Convert an RGBA `image`, each time adding the colour whose absence costs the most."""
    packed_pixels = np.asarray(image).view(np.uint32).ravel()
    # Most pixels equal their left neighbour, so sorting runs is much faster than sorting pixels.
    run_starts = np.flatnonzero(np.append(True, packed_pixels[1:] != packed_pixels[:-1]))
    run_lengths = np.diff(run_starts, append=packed_pixels.size)
    packed_colors, run_colors = np.unique(packed_pixels[run_starts], return_inverse=True)
    pixel_counts = np.bincount(run_colors, run_lengths).astype(np.float32)
    colors = packed_colors.view(np.uint8).reshape(-1, 4)
    channels = (colors * [1, 1, 1, ALPHA_WEIGHT]).T.astype(np.float32, order="C")

    chosen_indexes: list[int] = []
    squared_errors = np.full(len(colors), np.finfo(np.float32).max / packed_pixels.size / 2)
    palette_indexes = np.zeros(len(colors), np.uint8)
    for palette_index in range(min(max_color_count, len(colors))):
        chosen_index = int(np.argmax(pixel_counts * squared_errors))
        squared_distances = np.square(channels - channels[:, [chosen_index]]).sum(axis=0)
        palette_indexes[squared_distances < squared_errors] = palette_index
        squared_errors = np.minimum(squared_errors, squared_distances)
        chosen_indexes.append(chosen_index)

    pixels = np.repeat(palette_indexes[run_colors], run_lengths)
    quantized = Image.frombytes("P", image.size, pixels.tobytes())
    quantized.putpalette(colors[chosen_indexes].tobytes(), "RGBA")
    return quantized
