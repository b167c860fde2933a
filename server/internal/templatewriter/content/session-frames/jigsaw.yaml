ages: any
pages:
  before:
    scene: { room: living_room, pose: sit, mood: calm, prop: box }
    simple: |
      {hero} had a puzzle with no picture.
      [interest] {they} hoped it would show {interest}.
      [else] No one knew what it would show.
      One piece was dark and did not fit.
      + {they} put it to one side.
    rich: |
      {hero} was working on a jigsaw that had come in a bag, with no picture.
      Mrs. Voss at the library had lent it, and even she did not know what it showed.
      [interest] {hero} had high hopes that it would turn out to involve {interest}.
      [else] So far there was some water and what might be a roof.
      + Most of it came in cheerful shades of blue and gold.
      But one piece was dark as mud, and did not seem to belong.
      + {they} suspected that it had wandered in from some other puzzle.
      {hero} pushed it to the far edge of the table.
  talk:
    scene: { pose: sit, mood: sad }
    simple: |
      “What’s going on?” asked {adult}.
      “It’s all in bits,” said {hero}.
      “Bits are fine, and I can wait.”
      + {hero} let out a breath.
    rich: |
      {adult} had been paying attention, and now came quietly over.
      “Do you want to tell me what’s going on in there?”
      “I can’t, because it’s all in pieces,” said {hero}.
      + Half of them seemed to be face down, too.
      “You don’t have to put it together before you show me,” said {adult}.
      + That had honestly never occurred to {hero}.
      “Look for one corner, and I’ll be here when you’ve got it.”
  after:
    scene: { room: classroom, pose: stand, mood: calm, prop: book }
    simple: |
      At the library, {hero} talked to Mrs. Voss.
      {they} told the whole story, even the hard part.
      “I’m glad you left that piece in,” said Mrs. Voss.
      + Then {hero} got to stamp a book.
    rich: |
      At the library, Mrs. Voss asked how things were coming along.
      She meant the puzzle, but {hero} found {themself} telling her about {trouble}.
      {they} nearly skipped the part with the {feeling}, and then put it in.
      + Mrs. Voss listened with a book held halfway to the shelf.
      “Thank you for not leaving that out,” said Mrs. Voss.
      + “The rest wouldn’t have made nearly as much sense without it.”
  close:
    scene: { room: living_room, pose: sit, mood: happy, prop: box }
    simple: |
      At last, {hero}’s puzzle had one hole left.
      In went the dark piece, click.
      It was the shade of a big, green tree.
      + Someone was resting in it.
    rich: |
      In the end the jigsaw was a lake, with one hole left near the shore.
      {hero} looked under the table, and then at the dark piece on the edge.
      It went in with a small, soft click.
      + On its own it had looked like nothing but mud.
      It was the shadow under a boat, and it was what made the boat float.
      + {they} covered it with a finger to check, and the whole lake went flat.
      {they} ran one palm over the picture, from corner to corner.
