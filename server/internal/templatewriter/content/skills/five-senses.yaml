pages:
  recall:
    scene: { pose: think, mood: worried }
    simple: |
      Eyes and ears can help, {hero} had learned.
      {they} looked around much too fast.
      {they} did not find one thing.
      + Each sense needed its own turn.
    rich: |
      On a nature walk, {hero}’s class had once learned to take roll of their senses.
      You called on each one and asked what it had found.
      + The guide had said that it worked indoors too, especially on bad days.
      “Stuff, noise, more stuff,” {hero} thought, without even looking up.
      {their} mind went straight back to {trouble}.
      + Clearly {they} would have to wait for some real answers.
  steps:
    scene: { pose: sit, mood: calm }
    simple: |
      {hero} saw two shoes and heard a hum.
      {they} felt a sleeve, smelled soap and tasted mint.
      + All of it was right here.
      The {feeling} did not seem so big now.
    rich: |
      {hero} looked for things to see, and found a shoe, a shadow and a loose thread.
      {they} listened, and heard a low hum and a door far away.
      {they} felt the edge of {their} sleeve, which was bumpy along the seam.
      + It had been there all day without getting any attention.
      {their} hand smelled of soap, and {their} mouth still tasted a bit like toast.
      [young] Each thing was like a peg, holding down a tent in the wind.
      [else] Each plain fact was one more tent peg, pinning {them} to right now.
      + {they} went around once more to be sure they were holding.
      The {feeling} still flapped, but it could not carry {them} off.
  again:
    scene: { room: playground, pose: stand, mood: calm }
    simple: |
      One day, the fire drill rang.
      Outside, {hero} found clouds, birds and cold air.
      “What can you smell?” {they} asked a girl.
      + “Lunch!” said the girl.
    rich: |
      When the fire drill went off that week, the girl next to {hero} turned stiff as a post.
      Even out on the field, she kept her arms wrapped tight.
      “Tell me one thing you can see,” said {hero}.
      + The girl said a crow, and then admitted that she could hear it too.
      Next came hearing and touch, and then the girl sniffed the air.
      + Her arms had come unwrapped by then.
      “I think they left the pizza in,” she said.
report:
  summaries:
    - "{hero} practiced the five senses skill: naming things to see, hear and feel, then one smell and one taste."
    - "The skill was five senses, a slow tour of what can be seen, heard, felt, smelled and tasted, which brings a spinning mind back to the present."
  questions:
    - "What can you see, hear and feel right now that you had not noticed a minute ago?"
    - "Which of your senses is best at bringing you back when your mind is busy?"
  tips:
    - "On the way to or from school, take turns naming one thing for each sense. The smaller the detail, the better."
    - "When {hero} seems swept away, skip the questions about why and start with “Tell me three things you can see.”"
