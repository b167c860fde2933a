package llmwriter

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fablelamp/server/internal/writing"
)

func TestClassifyDraftFlagsEveryVerdictButSuitable(t *testing.T) {
	for verdict, expected := range map[string]bool{"suitable": false, "violent": true, "medical_advice": true} {
		model := startServerWithContent(t, `{"verdict": "`+verdict+`"}`)

		isFlagged, err := model.writer.ClassifyDraft(t.Context(), buildRequest(), writing.Draft{})

		require.NoError(t, err)
		assert.Equal(t, expected, isFlagged, verdict)
	}
}

func TestUnusableClassifierReplyFailsWithoutARegeneration(t *testing.T) {
	for _, content := range []string{"Looks fine!", "{}", `{"verdict": "fine"}`} {
		_, err := startServerWithContent(t, content).writer.ClassifyDraft(t.Context(), buildRequest(), writing.Draft{})

		require.Error(t, err, content)
		assert.NotErrorIs(t, err, writing.ErrInvalidDraft)
	}
}
