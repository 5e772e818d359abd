package seed

import (
	"image"
	"math/rand/v2"

	"tercet/internal/api"
)

const (
	figureCenterX = 60
	skinColor     = 0xa8704f
	hairColor     = 0x2b1d17
	topColor      = 0x1f4d3a
	shortsColor   = 0x2e2a33
)

var wallColors = []uint32{0xe6dccd, 0xd9e0d6, 0xecd9c6, 0xd8dfe4}

// drawFigure draws a person standing in pose, whose waist narrows as progress goes from 0 to 1.
func drawFigure(pose api.Pose, progress float32) image.Image {
	c := newCanvas(120, 160, wallColors[int(progress*float32(len(wallColors)))])
	c.fillBelow(136, 0xc4a583)
	c.fillEllipse(0xad8e6d, point{figureCenterX, 149}, 24, 3.5)
	if waist := 12 - 3*progress; pose == api.PoseSide {
		drawSideView(c, waist)
	} else {
		drawFrontView(c, waist)
	}
	if pose == api.PoseBack {
		c.fillEllipse(hairColor, point{figureCenterX, 22}, 7.8, 9)
	}
	return c.RGBA
}

func drawFrontView(c canvas, waist float32) {
	c.fillEllipse(hairColor, point{figureCenterX, 12}, 4, 3.5)
	c.fillEllipse(hairColor, point{figureCenterX, 21}, 7.8, 8.5)
	c.fillEllipse(skinColor, point{figureCenterX, 24}, 6.3, 7.5)
	c.fillShape(skinColor, mirrorOutline([]point{
		{3, 27}, {3, 35}, {17, 37}, {20, 52}, {24, 68}, {25, 82}, {27, 91}, {22, 91}, {21, 80}, {17, 66}, {13, 46},
		{waist, 64}, {15, 82}, {14, 100}, {11, 114}, {12, 126}, {8, 143}, {13, 150}, {3, 150}, {4, 140}, {3, 124},
		{4, 113}, {1, 90},
	}))
	c.fillShape(topColor, mirrorOutline([]point{{5, 43}, {7, 35}, {10, 35}, {11, 44}, {14, 50}, {waist + 2, 61}, {waist + 1, 61}}))
	c.fillShape(shortsColor, mirrorOutline([]point{
		{waist + 1, 71}, {waist + 2, 71}, {15.5, 82}, {14, 101}, {14, 101}, {2, 101}, {2, 101}, {0.5, 88},
	}))
}

func drawSideView(c canvas, waist float32) {
	abdomenX := figureCenterX + waist - 2
	c.fillEllipse(hairColor, point{53, 14}, 4, 3.8)
	c.fillEllipse(hairColor, point{59, 21}, 8, 8.5)
	c.fillEllipse(skinColor, point{62, 24}, 6, 7.3)
	c.fillShape(skinColor, []point{
		{63, 27}, {62, 35}, {70, 48}, {abdomenX, 58}, {abdomenX, 72}, {68, 92}, {65, 113}, {63, 130}, {61, 144}, {74, 149},
		{70, 150}, {54, 151}, {57, 141}, {53, 125}, {57, 113}, {53, 96}, {48, 83}, {56, 66}, {50, 44}, {57, 35}, {57, 27},
	})
	c.fillShape(topColor, []point{{56, 35}, {62, 36}, {71, 49}, {abdomenX, 61}, {abdomenX, 61}, {54, 61}, {54, 61}, {50, 45}})
	c.fillShape(shortsColor, []point{{53, 71}, {abdomenX, 71}, {abdomenX + 0.5, 71}, {69, 88}, {67, 101}, {67, 101}, {54, 101}, {54, 101}, {46.5, 84}, {53, 71}})
	c.fillShape(0x996344, []point{{55, 39}, {63, 39}, {62, 64}, {64, 82}, {66, 91}, {60, 91}, {60, 82}, {55, 66}})
}

// mirrorOutline completes a symmetric shape from its right half, given as offsets from figureCenterX.
func mirrorOutline(rightHalf []point) []point {
	outline := make([]point, 2*len(rightHalf))
	for index, offset := range rightHalf {
		outline[index] = point{figureCenterX + offset.x, offset.y}
		outline[len(outline)-1-index] = point{figureCenterX - offset.x, offset.y}
	}
	return outline
}

// drawLandscape draws a low sun over ranges of hills.
func drawLandscape(random *rand.Rand) image.Image {
	const width, height = 180, 120
	c := newCanvas(width, height, 0xf3dcb8)
	sunCenter := point{40 + 100*random.Float32(), 38}
	c.fillEllipse(0xf7e7cb, sunCenter, 24, 24)
	c.fillEllipse(0xfff7e6, sunCenter, 13, 13)
	for index, rgb := range []uint32{0xb5c49f, 0x86a584, 0x4f7f68, 0x1f4d3a} {
		outline := []point{{2 * width, 3 * height}, {-width, 3 * height}}
		for x := float32(-45); x <= width+45; x += 45 {
			outline = append(outline, point{x, 46 + 16*float32(index) + 24*random.Float32()})
		}
		c.fillShape(rgb, outline)
	}
	return c.RGBA
}
