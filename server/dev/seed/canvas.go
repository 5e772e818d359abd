package seed

import (
	"image"
	"image/color"
	"image/draw"
	"math"

	"golang.org/x/image/vector"
)

// pixelsPerUnit converts the coordinates of the drawings to pixels.
const pixelsPerUnit = 4

type point struct{ x, y float32 }

// canvas draws flat shapes. Its colors are 0xRRGGBB.
type canvas struct{ *image.RGBA }

func newCanvas(width, height int, background uint32) canvas {
	c := canvas{image.NewRGBA(image.Rect(0, 0, width*pixelsPerUnit, height*pixelsPerUnit))}
	c.fillBelow(0, background)
	return c
}

func (c canvas) fillBelow(y int, rgb uint32) {
	draw.Draw(c.RGBA, c.Bounds().Add(image.Pt(0, y*pixelsPerUnit)), toUniform(rgb), image.Point{}, draw.Src)
}

// fillShape fills the smooth closed curve that has controlPoints.
func (c canvas) fillShape(rgb uint32, controlPoints []point) {
	const half = pixelsPerUnit / 2.0
	rasterizer := vector.NewRasterizer(c.Bounds().Dx(), c.Bounds().Dy())
	first, last := controlPoints[0], controlPoints[len(controlPoints)-1]
	rasterizer.MoveTo((last.x+first.x)*half, (last.y+first.y)*half)
	for index, current := range controlPoints {
		next := controlPoints[(index+1)%len(controlPoints)]
		rasterizer.QuadTo(current.x*pixelsPerUnit, current.y*pixelsPerUnit, (current.x+next.x)*half, (current.y+next.y)*half)
	}
	rasterizer.Draw(c.RGBA, c.Bounds(), toUniform(rgb), image.Point{})
}

func (c canvas) fillEllipse(rgb uint32, center point, radiusX, radiusY float32) {
	controlPoints := make([]point, 12)
	for index := range controlPoints {
		sine, cosine := math.Sincos(2 * math.Pi * float64(index) / float64(len(controlPoints)))
		controlPoints[index] = point{center.x + radiusX*float32(cosine), center.y + radiusY*float32(sine)}
	}
	c.fillShape(rgb, controlPoints)
}

func toUniform(rgb uint32) image.Image {
	return image.NewUniform(color.RGBA{R: uint8(rgb >> 16), G: uint8(rgb >> 8), B: uint8(rgb), A: 0xff})
}
