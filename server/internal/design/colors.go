package design

// The colors of the built-in templates and of blocks that set none.
const (
	ColorText    = "#1A1A1A"
	ColorMuted   = "#5B6470"
	ColorBrand   = "#143F45"
	ColorGold    = "#D4AF37"
	ColorDivider = "#DFE3E7"
	ColorPanel   = "#F6F8F9"
	ColorPaper   = "#FFFFFF"
)
