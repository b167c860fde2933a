label: Big feelings
need: cool_down
keywords: [
  big feelings, big emotions, emotions, angry, anger, mad, furious, rage, temper, loses temper,
  tantrum, temper tantrum, meltdown, outburst, frustrated, frustration, hitting, hit,
  hit his sister, hit her brother, biting, kicking, pushing, throwing things, yelling, screaming,
  shouting, stomping, slamming doors, talking back, calm down, calming down, cool down,
  self control, emotional regulation, dysregulated, gentle hands, feels bad, guilty, saying sorry,
  apologize, told no, not fair, jealous, hitting other kids, biting other kids, hits his brother,
  hits her sister, fighting with his sister, fighting with her brother, sibling fights, whining,
  tantrums, strong feelings, threw a toy, threw things, threw a fit, bit another, bit someone,
  bit a kid, fighting with, lashes out, aggressive, sore loser, smack, slap, punch, pinch, shove,
  spit, explode, blow up, melt down, freak out, loses it, pulls hair, hair pulling, defiant,
  hothead, hates losing, bad sport, rages, destroys, seeing red, sulk, terrible twos, threenager,
  0 to 100, short fuse, flips out, has a fit, gets physical, hurts other kids, hurts the baby,
  ]
hints: [
  fit, scratch, rough, rude, sassy, backtalk, argue, fight, growl, shriek, slam, throw, break, rip,
  annoyed, irritable, moody, emotional, cross, behavior, acting out, impulsive, bossy, swearing,
  lying, lies, get her way, get his way, get their way, says no, hates me, overreact, envy,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: stand, mood: frustrated }
    simple: |
      {hero} felt mad, mad, mad.
      + It was hot, and it went right up to {their} ears.
    rich: |
      The answer had been no, and {hero} felt it go off like a firework.
      Heat rushed into {their} {face/faces}, and {their} hands curled up tight.
      + It was not fair, and it kept on being not fair.
      {they} held perfectly still, with all that noise shut up inside.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: sad }
    simple: |
      {hero} got so mad that {they} roared.
      + {they} had not meant it to be so loud.
    rich: |
      [group] {hero} had all started shouting at each other before they could stop.
      [else] The shout had come out of {hero} before {they} could catch it.
      [young] There had been some banging too, and something had gone flying.
      [else] So had a few words that {they} would have liked to take back.
      + Now the anger was draining off and leaving a sorry feeling behind.
      [group] They sat far apart, and the room was much too quiet.
      [else] {they} sat alone, and the room was much too quiet.
  - ages: any
    scene: { room: living_room, pose: sit, mood: frustrated, prop: blocks }
    simple: |
      {hero} felt as cross as a storm.
      + It rolled around and around in {their} {chest/chests}.
    rich: |
      {hero} had tried five times, and five times it had all gone wrong.
      A storm was building under {their} ribs, with thunder in it.
      + {they} wanted to throw something, or cry, or maybe both.
      Instead {they} glared at one spot on the floor and breathed hard.
  - ages: any
    scene: { room: bedroom, pose: think, mood: frustrated }
    simple: |
      {hero} had a feeling too big to hold.
      + It was part mad and part sad.
    rich: |
      [group] {hero} had all been arguing, and the feeling it left was too big for the room.
      [else] {hero} had a feeling that was several sizes too big for {them}.
      It was mostly mad on the outside, with something sad in the middle.
      + Being told to calm down had only made it grow.
      [group] They put their heads down on their arms, where it was dark and still.
      [else] {they} pressed {their} {face/faces} into a pillow, where it was dark and still.

echoes:
  - ages: any
    simple: |
      The hot, mad feeling crept back.
    rich: |
      The hot feeling started to climb again, and {hero} noticed it coming.
  - ages: any
    simple: |
      {hero} felt hot and cross again.
    rich: |
      It was the same big feeling as before, and {hero} knew it by now.
  - ages: any
    simple: |
      {hero} felt the mad bubble up again.
    rich: |
      {hero} felt two fists forming and slowly let the fingers out again.
  - ages: any
    simple: |
      {hero} felt that big feeling come back.
    rich: |
      Somewhere inside {hero}, the old storm gave a low grumble.

endings:
  - ages: any
    scene: { room: living_room, pose: breathe, mood: calm }
    simple: |
      {hero} had left most of the mad in {land}.
      + The rest went out in one long breath.
      Then {they} went to make things right.
    rich: |
      The feeling was still there, but now it was a size {hero} could carry.
      {they} let out a long, long breath, and sent it off toward {land}.
      + {their} shoulders came down from around {their} ears.
      [group] Then they turned to each other and made things right.
      [else] Then {they} went to find the others and make things right.
  - ages: any
    scene: { room: living_room, pose: sit, mood: calm }
    simple: |
      {hero} found a grown-up and sat close.
      + The hot feeling had cooled right down.
      “{I/We} got mad, but then {I/we} {feat}.”
    rich: |
      {hero} had helped {companion}, and now {they} went to get help from a grown-up.
      “I got really mad, and I didn’t know how to stop,” {they} said.
      + The grown-up knew that feeling well and loved {them} right through it.
      They sat side by side and talked until the last of it had cooled.
  - ages: any
    scene: { room: bedroom, pose: breathe, mood: calm }
    simple: |
      {hero} looked for the mad, and it was tiny.
      + It must have shrunk on the trip.
      {they} blew it away, puff!
    rich: |
      {hero} squeezed {their} hands as hard as {they} could, then let them fall open.
      The storm had moved off, and everything felt rinsed.
      + It might be back someday, but {they} would know it by its first rumble.
      “{I/We} {feat},” {they} said, and it came out in {their} own calm {voice/voices}.
  - ages: any
    scene: { room: living_room, pose: hold, mood: calm, prop: blocks }
    simple: |
      Helping {companion} had cooled {hero} down.
      + Now there was room to think.
      Now {they} felt ready to be gentle again.
    rich: |
      {hero} took three slow breaths, and the air still smelled faintly of {land}.
      By the third, there was room in {their} {head/heads} to think.
      + The problem had not changed, but it had stopped shouting.
      {they} went back to where it all began and started over, gently.
