pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew that feelings hide in bodies.
      {they} took one fast look.
      It just felt bad all over.
      + {they} would have to go bit by bit.
    rich: |
      A doctor had once told {hero} that each feeling has a favorite hiding spot.
      “Find the spot, and you know where to send help,” the doctor had said.
      + She had tapped her own forehead, which was where she kept hers.
      {hero} took one fast look now, and the answer seemed to be everywhere.
      That was too big a place to send help to.
      + {they} would have to search it properly, starting from the top.
  steps:
    scene: { pose: breathe, mood: calm }
    simple: |
      {hero} checked head, shoulders, belly and toes.
      One spot in {their} belly was tight.
      + So that was where the {feeling} hid.
      {they} breathed out and let it go soft.
    rich: |
      {hero} checked {their} body like a house, with a pretend flashlight.
      {they} noticed {their} head, then {their} shoulders, then {their} belly and {their} toes.
      + The toes, it turned out, were having a perfectly normal day.
      The tight spot was just under {their} ribs, and about as big as a plum.
      [young] “Found you,” {they} thought, and breathed out to let it go soft.
      [else] {they} kept the light on it, breathed out and let it soften.
      + It did not come undone, but it gave a little around the edges.
      The {feeling} had just one room, not the whole house.
  again:
    scene: { room: kitchen, pose: think, mood: calm }
    simple: |
      One day, {hero} felt grouchy for no reason.
      {they} checked from top to toe.
      It was hiding in {their} jaw!
      + One breath, and it let go.
    rich: |
      Later that week, {hero} came home grouchy and could not say why.
      {they} got out the flashlight in {their} mind and started at the top.
      This time it was {their} jaw, clamped shut since a quiz that morning.
      + The quiz had been over for five hours, and nobody had told the jaw.
      + {they} breathed out and passed along the news.
      {they} let it hang loose, and out came an enormous yawn.
report:
  summaries:
    - "{hero} practiced a body check-in: noticing head, shoulders, belly and toes, finding one tight spot and letting it soften on a breath out."
    - "The skill was the body check-in, a slow search from top to toe for the place where a feeling has settled, so that it can be noticed early and eased."
  questions:
    - "If you check from your head to your toes, which spot is tightest, and which is most comfortable?"
    - "Do different feelings hide in different parts of you?"
  tips:
    - "At bedtime, slowly name head, shoulders, belly and toes, and let {hero} answer “tight” or “loose” for each."
    - "Say where your own feelings show up: “My neck is tight, so I think I’m rushed.” Then breathe out and let it soften."
