package writing

// ReadingLevel decides the sentence count and the sentence length.
type ReadingLevel string

// The reading levels.
const (
	PreReader  ReadingLevel = "pre_reader"
	Early      ReadingLevel = "early"
	Developing ReadingLevel = "developing"
	Fluent     ReadingLevel = "fluent"
)

// ReadingLevels lists the levels from lowest to highest.
var ReadingLevels = []ReadingLevel{PreReader, Early, Developing, Fluent}

// Band holds the text limits of a reading level.
type Band struct {
	MinSentenceCount, MaxSentenceCount int
	MinMeanWordCount, MaxMeanWordCount float64
	MaxGradeLevel                      float64
}

var bands = map[ReadingLevel]Band{
	PreReader:  {2, 3, 4, 8, 2.5},
	Early:      {3, 4, 5, 10, 3.5},
	Developing: {4, 6, 8, 13, 5},
	Fluent:     {6, 8, 10, 16, 8},
}

// Band returns the text limits of the level.
func (level ReadingLevel) Band() Band { return bands[level] }

// Length decides the page count.
type Length string

// The story lengths.
const (
	Short  Length = "short"
	Medium Length = "medium"
	Long   Length = "long"
)

// Lengths lists the lengths from shortest to longest.
var Lengths = []Length{Short, Medium, Long}

var pageCounts = map[Length]int{Short: 5, Medium: 8, Long: 12}

// PageCount returns the exact number of pages of the length.
func (length Length) PageCount() int { return pageCounts[length] }

// Tone is the mood of a story.
type Tone string

// The tones.
const (
	Calm    Tone = "calm"
	Funny   Tone = "funny"
	Brave   Tone = "brave"
	Curious Tone = "curious"
)

// Tones lists every tone.
var Tones = []Tone{Calm, Funny, Brave, Curious}
