label: Trying something new
need: courage
keywords: [
  trying something new, try something new, trying new things, new things, first time, scared to try,
  afraid to try, won't try, nervous, confidence, be brave, being brave, gives up, giving up,
  keep trying, try again, perseverance, afraid to fail, mistakes, perfectionist, test, big test,
  spelling test, math test, exam, quiz, homework, recital, performance, performing, stage fright,
  school play, presentation, speaking in class, audition, tryouts, competition, big game,
  lost the game, losing, swim lessons, swimming lessons, learning to swim, learning to ride,
  ride a bike, learning to read, first lesson, haircut, pacifier, worries a lot, big worries,
  worrier, first try, new activity, new sport, new skill, can't do it, too hard, face in the water,
  deep end, diving board, training wheels, monkey bars, first practice, first game, first class,
  first match, new team, talent show, spelling bee, science fair, speech, public speaking,
  oral report, growth mindset, self esteem, believe in herself, believe in himself, not good at,
  bad at, wants to quit, scared of dogs, scared of water, scared of heights, scared of bugs,
  chickens out, solo in, panicking, on stage, in front of the class, in front of everyone,
  ]
hints: [
  scared, afraid, fear, anxious, anxiety, worried, worry, unsure, hesitant, reluctant, brave,
  courage, confident, try, learn, practice, lessons, starting, quit, challenge, difficult, pool,
  stage, solo, tournament, doubt, dare, butterflies,
  ]

openings:
  - ages: any
    scene: { room: living_room, pose: think, mood: worried }
    simple: |
      {hero} had something new to try.
      + What if it went all wrong?
    rich: |
      {hero} had something big to try, and no way to know how it would go.
      {they} wished {they} could be good at it first and do it afterward.
      + Sadly, nobody seemed to offer it in that order.
      {they} took a deep breath and forgot to let it out.
  - ages: any
    scene: { room: playground, pose: stand, mood: worried }
    simple: |
      {hero} felt scared to try a new game.
      + The other kids made it look so easy.
    rich: |
      It was almost {hero}’s turn, and {their} hands had gone cold.
      The others made it look easy, as if they had been born knowing how.
      + What if {they} got it wrong with everybody watching?
      Everything seemed to slow down and go quiet, the way it does underwater.
  - ages: any
    scene: { room: bedroom, pose: sit, mood: frustrated }
    simple: |
      {hero} had tried once, and it did not work.
      + “I can’t do it,” {they} said.
    rich: |
      {hero} had tried it once, and once had not gone well.
      {they} had told everyone that {they} did not care about it anyway.
      + That would have been handy if it had been true.
      {they} sat very still, while a small, stubborn part of {them} went on wanting to.
  - ages: any
    scene: { room: bedroom, pose: think, mood: worried, prop: backpack }
    simple: |
      The big day was here, and {hero} felt wobbly.
      + Half of {them} said yes, and half said no.
    rich: |
      The big day had come, and {hero} {was} split right down the middle.
      Half of {them} could not wait, and the other half wanted to hide.
      + The hiding half had a long list of things that might go wrong.
      {they} sat by the door, all ready, and waited to see which half would win.

echoes:
  - ages: any
    simple: |
      {hero} could not do it, not yet.
    rich: |
      The words “I can’t” showed up, and {hero} quietly added a “yet.”
  - ages: any
    simple: |
      It had gone wrong, and {hero} {was} still okay.
    rich: |
      It had gone wrong, just as {hero} had feared things might, and {they} {were} still fine.
  - ages: any
    simple: |
      {hero}’s first try had flopped, as first tries do.
    rich: |
      First tries were wobbly here too, it seemed, just like at home.
  - ages: any
    simple: |
      {hero} had cold hands again.
    rich: |
      {hero} felt the same cold hands that came before every big try.

endings:
  - ages: any
    scene: { room: playground, pose: stand, mood: determined }
    simple: |
      Then it was {hero}’s turn to try.
      + The wobbles came along too, and that was fine.
      {they} had {feat}, so {they} went for it.
    rich: |
      When {hero}’s turn came, the nerves were still there.
      {they} decided that the nerves could come along if they kept out of the way.
      + It did not have to be perfect, since it only had to be started.
      {they} had {feat} without any practice, so {they} went for it.
  - ages: any
    scene: { room: playground, pose: cheer, mood: happy, prop: star }
    simple: |
      With {companion}, {hero} had tried and tried again.
      + This might take a few tries, too.
      So {they} took a breath, and joined in.
    rich: |
      Nothing had worked the first time in {land} either, so {hero} gave it a real try.
      Part of it went wrong, and part of it went surprisingly right.
      + The right part was small, but it was all {their} own.
      Before anyone could ask, {they} {were} getting set to go again.
  - ages: any
    scene: { room: classroom, pose: stand, mood: determined }
    simple: |
      Then {hero} had a try at the new thing.
      + It went a bit wrong, and a bit right.
      It was fun, and {companion} would be proud.
    rich: |
      {hero} stopped looking at the whole huge thing and found the first bit of it.
      The first bit, all by itself, was not so very hard.
      + The second bit was right behind it and looked about the same size.
      {they} imagined {companion} watching from the side, and began.
  - ages: any
    scene: { room: playground, pose: wave, mood: happy }
    simple: |
      A grown-up asked, “Who wants to try?”
      + It could not be harder than {land}.
      {hero} thought of {companion}, and up went a hand.
    rich: |
      A grown-up looked around and asked who would like to have a try.
      {hero} had already done one thing that day without knowing how.
      + Two did not seem like so many more than one.
      {they} thought of {companion}, and put a hand high in the air.
