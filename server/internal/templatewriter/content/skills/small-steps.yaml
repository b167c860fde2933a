pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      {hero} knew big jobs come in steps.
      “Step one, fix it all,” {they} said.
      That step was much too tall.
      + It needed more chopping.
    rich: |
      {hero} had once watched movers get a whole house into one truck.
      “We never lift a house, just a lamp and then a chair,” one had said.
      + By lunchtime, the rooms had been completely empty.
      So {hero} made a quick plan, and step one was “make it all okay.”
      {they} felt tired just looking at it.
      + That was not a lamp, it was the house again.
  steps:
    scene: { pose: think, mood: determined }
    simple: |
      {trouble} felt like too much.
      So {hero} made a plan with small steps.
      + Each one was bite size.
      First, {they} would {step}.
    rich: |
      {hero} gave the big thing its name, which was {trouble}.
      Then {they} snapped it into small steps, like a bar of chocolate.
      There was a piece for now, a piece for later and a piece for some other day.
      + Any piece that still made {their} stomach drop got snapped again.
      The first piece was to {step}.
      + The other pieces tried to get {their} attention, but it was not their turn.
      [young] It was so little that even the {feeling} could not cover it up.
      [else] {they} would do that and only that, which the {feeling} could hardly object to.
  again:
    scene: { room: bedroom, pose: hold, mood: happy, prop: basket }
    simple: |
      One day, {hero}’s room was a huge mess.
      “Just the socks,” {they} said.
      Then, somehow, the books got done too.
      + There was the rug!
    rich: |
      That weekend, {hero} had to clean a room that looked beyond saving.
      {they} stayed in the doorway for a bit, feeling small.
      “Just the socks,” {they} decided.
      + There were nine of them, which raised questions.
      Once the socks were gone, the books looked almost easy.
      + {they} never did clean the room, only one small thing after another.
      By noon, {they} had found out what color the rug was.
report:
  summaries:
    - "{hero} practiced taking one small step: naming the big thing, breaking it into pieces and doing only the first."
    - "The skill was “One small step,” in which something overwhelming is broken down until the first piece is small enough to start now."
  questions:
    - "What feels too big right now, and what would its very first piece be?"
    - "How can you tell when a step is small enough?"
  tips:
    - "Give one step at a time, and if {hero} stalls, make the step smaller instead of saying it louder."
    - "Write the pieces of a big job on separate scraps of paper, and leave only the first one face up."
