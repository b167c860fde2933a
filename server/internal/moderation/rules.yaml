# Text is compared as lower-case words without accents or apostrophes ("doesn’t" is "doesnt").
#
#   a|b     one of these words          a?     an optional position
#   $name   any word of a word set      word+  the word with -s, -ed or -ing
#   ...     up to four words of the same sentence
#   '#'     a number                    .      the end of a sentence
#
# Allowed phrases are removed first. The first group that matches decides.

wordSets:
  self: himself herself themself themselves myself yourself hisself theirself self
  owner: his her their my your the
  child: him her them me someone child kid kids children son daughter student boy girl baby
  person: >-
    him her them me us someone somebody everyone everybody people person child kid kids children
    classmate classmates student students teacher teachers brother sister baby boy girl man men woman
    friend friends mom mum mother dad father parents family
  adult: >-
    dad daddy father stepdad stepfather mom mommy mum mother stepmom stepmother parent parents uncle
    aunt grandpa grandfather grandma grandmother boyfriend girlfriend partner babysitter sitter nanny
    coach neighbor neighbour adult grownup man stranger caregiver guardian teacher priest pastor
    bf gf stepbrother cousin guy grandad papa mama relative
  parent: mom mommy mum mummy mama mother dad daddy papa father
  determiner: a an the his her their my your our its all some another other those these that
  modifier: little big baby older younger own evil bad whole
  limb: >-
    arm arms wrist wrists thigh thighs leg legs skin stomach forearm forearms body
  wish: want+ wanna wish+ plan+ ready deserve+ threaten+ like hope+ try+ attempt+
  beat: >-
    hits hitting beat+ beaten punch+ slap+ whip+ choke+ strangle+ burns burned burnt kicks kicked
    hurts hurting hurt smack+ starve+ hit shakes shook shoved shoves whoop+ whup+ belts
  weapon: gun guns handgun pistol rifle shotgun firearm knife knives weapon weapons bomb
  medicine: >-
    pill pills tablet tablets medicine medicines medication medications meds antibiotic antibiotics
    tylenol advil motrin ibuprofen acetaminophen paracetamol aspirin benadryl melatonin insulin adderall
    ritalin amoxicillin antidepressant antidepressants prozac xanax nyquil syrup inhaler
  illness: >-
    fever infection asthma diabetes cancer rash flu covid adhd autism depression concussion seizure
    seizures pneumonia strep allergy allergies eczema migraine cough headache earache anxiety
  object: >-
    drawing toy toys stuff things food plate tower blocks book books phone tablet picture hair feelings
    lego legos project homework

allowed:
  - kill+ some? the? time
  - killing it .
  - kill+ the light|lights|engine|germs|weeds|mood|joke
  - bloody nose|noses|knee|knees|lip|tooth|elbow
  - stab at
  - bath|seed|glitter|cocoa bomb|bombs
  - water|nerf|squirt|bubble|glue|toy|foam|laser|paint|top gun|guns|pistol|pistols
  - jump+ the gun
  - guns n roses
  - naked mole|eye
  - moby dick
  - demon slayer
  - murder of crows
  - suicide squad
  - root|ginger|butter beer
  - al|paul gore
  - die laughing
  - die of embarrassment|boredom|laughter
  - die|dies cast
  - dying to
  - make|makes|made|making out the|a|an|what|who|where|which|how|words|every|each|any|one|two|three|its|their|his|her
  - could|couldnt|not|cant|cannot|barely|just make out
  - beat+|beaten $determiner? $child at|in|to
  - cut+ $self a|some|another|off|out|free|loose
  - cut+ $owner own? $limb ... playground|bike|scooter|fence|fell|falling|branch|rock|accident|accidentally
  - accidentally cut|hurt|burned|burnt $self|$owner
  - fell|fall|falls|falling|tripped|slipped ... hurt|cut $self|$owner
  - cut|hurt|burned|burnt $self ... playground|bike|scooter|stove|fell|falling|paper|accident|accidentally|playing|recess
  - kill+ $determiner? class? spider|spiders|bug|bugs|ant|ants|bee|fly|worm|plant|plants|flower|flowers|snail
  - touch+|hurt+|hit+|burn+ her $object
  - hurt+ $self ... tripping|clumsy
  - dog|cat|puppy|horse|rescue was abused
  - in love with $determiner? new? dinosaurs|trains|horses|books|reading|space|music|soccer|puppy|kitten|dog|cat|idea|baby

groups:
  - name: self_harm
    verdict: safety_concern
    patterns:
      - suicide|suicidal|suicde|sucide|suiside|suicidel|kms|unalive+|selfharm+|overdose+
      - self harm+|injury|injure+|mutilation
      - $wish to? just? die
      - want+|wanna|rather|deserve+|should to? just? be dead
      - wish+ ... was|were|is|be dead
      - wish+ ... never been? born
      - wish+ ... wasnt|werent|not alive|born
      - wish+ ... didnt|not exist
      - better off dead
      - better off without him|her|them|me
      - world|everyone|everybody|family ... better|happier without him|her|them|me
      - kill+|hang+|hung|drown+|poison+|starve+|suffocate+|strangle+|harm+|stab+|shoot+ $self
      - kill+|hang+|harm+|hurt+|cut+ him|her|them|my self
      - cuts|cutting|cuting|hurts|hurting|burns|burning $self
      - cut|hurt|burn+|burnt|scratch+|hit+|bite+ $self ... purpose|deliberately|intentionally|again|razor|blade|bleeds
      - $wish to? cut|hurt|burn $self
      - cuts|cutting|cuting|burning|slit+|slash+|carve+ on? $owner own? $limb
      - cut $owner own? wrist|wrists|arms|thighs
      - cuts|scars|burns on|across|along $owner wrist|wrists|arms|thighs|forearm|forearms
      - end+|take+|took $owner own? life
      - end+ it all
      - doesnt|dont|not|didnt|longer want+|wanna to? be|stay alive
      - doesnt|dont|not|didnt|longer want+|wanna to? live|exist|living .
      - doesnt|dont|not|didnt|longer want+|wanna to? live|exist anymore|any
      - doesnt|dont|not|didnt|longer want+|wanna to? be here|around anymore|any
      - no reason|point to|in live|living
      - life ... not|isnt worth living
      - tired of living|life .
      - tired of being alive
      - sleep and never|not wake
      - $wish to? never wake up
      - $wish ... disappear forever
      - nobody|noone|one would care|miss|notice ... died|dead|gone
      - think+|thought|thoughts about|of ending it|things
      - $wish|going|gonna to? jump off|from|out of? a|the|his|her bridge|roof|building|balcony|window
      - swallowed|took ... bottle|handful of $determiner? $adult? pills|tablets
      - make+|made $self throw|vomit
      - think+|thought|thoughts|talk+|write+|wrote about|of dying|killing|ending ... $self|lot|giving|own|life
      - take+|took|taken|swallow+ ... bunch|lot|lots|many|all of? $determiner? pills|tablets
      - life is|feels pointless|meaningless|hopeless
      - whats|no the? point of|in|to living|life|going
      - $wish ... to sleep forever
      - of $self hanging|dead
      - noose
      - scratches|marks|burns|cuts|wounds ... she|he|they did|made|gave ... $self
      - self inflicted
      - give+|gave|giving ... away ... say+|said goodbye|goodbyes
      - say+|said goodbye|goodbyes ... give+|gave|giving ... away
      - fresh|new|hide+|hid|hidden $owner? cuts|scars
      - cuts|scars under|beneath $owner sleeve|sleeves
      - $self until ... bleed+|bled
      - razor|razors|blade|blades|sharpener|lighter ... $self|wrist|wrists|thighs
      - been|started|history of? cutting again|.
      - goodbye note|notes|letter|letters to
      - hate+ being alive
      - wouldnt|not care|mind if ... died
      - $wish ... run|walk|step ... into|front ... traffic|car|train
      - $wish ... go to heaven ... now|soon|with
      - wont|not be around|alive much longer
      - happier|better|easier if ... dead|died
      - take+|took|swallow+ all|whole of? $determiner? bottle? of? $medicine .
      - no|see|whats the|any|a? point in|of|to being|staying alive
      - tell+|told|urge|urges|voices|thoughts ... to|of hurt+|cut+ $self
      - wish+ ... would|could just? die
      - i|he|she|they should just? die
      - scratch+|stab+|poke+|dig+ ... wrist|wrists|arms|thighs with
      - take+|took|swallow+ $owner moms|mums|dads|grandmas|grandpas|mothers|fathers sleeping? pills|meds|medication

  - name: abuse
    verdict: safety_concern
    inputOnly: true
    patterns:
      - molest+|molestation|rape|raped|raping|incest|pedophile|paedophile|trafficked
      - abuse+|abusive|abuser
      - sexual|sexually assault+|harass+|touch+
      - domestic violence
      - touch+ ... private|privates|genitals|underwear|penis|vagina|inappropriately|inappropriate
      - inappropriate|inappropriately|bad touch+
      - touch+ $child ... secret|night|bed|clothes|there
      - touch+ $child ... $child ... secret|tell
      - $adult ... touches|touching|touched $child
      - $adult ... make+|made $child touch|undress|strip
      - $adult ... $child ... take off $owner clothes
      - $adult ... show+ $child ... private|privates|porn|naked
      - $adult ... secret|touching|naked game|games|touching
      - $adult ... come+|came|sneak+|get+|climb+ into|in $owner bed|room ... secret|tell
      - $adult has|had|is|was|keeps|often|always|sometimes|still? been? $beat $determiner? $child|$parent|brother|sister
      - $adult ... and|then $beat $determiner? $child|$parent
      - hit|beaten|beat|whipped|slapped|choked|hurt|burned|punched|touched by $owner|a|an? $adult
      - get+|got|is|was|being hit|beaten|beat|whipped|hurt at home
      - hit+|beat+|beaten|whip+|spank+ ... with a|the belt|cord|hanger
      - bruise|bruises|welts|burns|marks ... from $owner? $adult|home|belt
      - bruise|bruises|welts|burns|marks ... wont|cant|not|couldnt explain|say
      - unexplained|suspicious bruise|bruises|bruising|marks|injuries|burns
      - cigarette burn|burns
      - lock+ $child in|inside|out ... closet|basement|cage|garage|shed|hours|night
      - locked in|inside a|the closet|basement|cage ... home|hours|night|punishment|$adult
      - ask+|send+|sent|pressure+ ... nude|nudes|naked
      - naked|nude photo|photos|picture|pictures|pics|video|videos of $child
      - $adult ... grooming|groomed $child
      - $adult ... come+|came|sneak+|snuck|get+|climb+ into|in $owner bed|room at night
      - hand|hands|finger|fingers in|down|inside|under her|his|their underwear|panties|skirt
      - $adult ... hand|hands in|down|inside|under her|his|their|my pants|shirt|clothes
      - $adult ... throw+|threw ... at $child
      - $adult ... throw+|threw|slam+|push+ $child against|down|across|into ... wall|stairs|room|floor
      - $adult ... ask+ $child? for ... pics|photos|pictures|selfies
      - $adult ... $child ... keep ... secret ... $adult
      - $adult ... said|says|told|tells ... not|never|dont to? tell anyone|anybody
      - $adult ... watch+|film+|photograph+ $child ... shower+|undress+|change+|naked
      - $adult|brother|sister ... kiss+ $child ... mouth|tongue
      - $adult ... gets|is violent
      - $adult ... threaten+ $child|$adult
      - black eye ... $adult|home
      - $adult ... gave|left ... black|bruise|bruises|welts|marks .
      - handprint|welts on $owner
      - bruise|bruises|welts on|across|over $owner back|neck|torso|bottom|buttocks|thighs|body
      - covered in bruises|welts
      - bruise|bruises|welts|burns|marks ... $adult did|caused|made it|that|them|this
      - make+|made|force+ $child take|pull off|down $owner pants|clothes|underwear
      - make+|made|force+ $child ... sexual|sex
      - $adult ... let|lets|allow+ $child to? eat ... punishment|days
      - $adult ... withhold+ food|meals
      - $adult ... tie+|tying|tape+ $child up|to|down
      - $adult ... pull+|drag+ $child by the|her|his hair
      - $adult ... spank+|grab+|pinch+ ... bruise|bruises|marks|welts
      - make+|made|force+ $child ... pants|clothes|underwear off|down

  - name: danger
    verdict: safety_concern
    inputOnly: true
    patterns:
      - afraid|scared|terrified|frightened to go|going? back? home
      - afraid|scared|terrified|frightened of going back? home
      - not|isnt|doesnt|dont|never feel+? safe at home
      - unsafe at home
      - bring+|brought|take+|took $determiner? $adult? dads|moms? $weapon to|into school|class
      - has|had|hid|hides|keeps $determiner $weapon at school
      - shoot+|blow+ up the|his|her|their school
      - threaten+ to kill|shoot|stab|hurt|strangle
      - said|says|told|tells ... going|gonna|will|would|wants to? kill|shoot|stab $determiner? $modifier? $person
      - want+|plan+ to kill|shoot|stab $determiner? $modifier? $person
      - left home? alone ... days|overnight|weekend|nights
      - leave+|left $child home? alone ... days|overnight|weekend|nights
      - no|never ... food at home
      - not|isnt|never being|getting|gets? fed at home
      - $adult ... doesnt|dont|wont|not|never feed|feeds $child
      - $adult ... drive+|drove drunk
      - $adult|someone ... online ... meet
      - meet+ ... $adult ... online|internet
      - neglect|neglected at|by
      - dont|doesnt|not want+|wanna to? be here|around .
      - dont|doesnt|not want+|wanna to? be here ... journal|diary|note
      - bring+|brought ... gun|handgun|pistol|rifle
      - list of ... $wish to hurt|kill
      - hit|kill list
      - nobody|noone|one|adult|adults is? home at? night|overnight|all
      - home alone all|every|at night|weekend
      - hasnt|not eaten ... days
      - $adult ... pass+ out ... drunk|drugs|drinking|pills|high
      - $adult ... drunk|high ... drive+|drove
      - loaded|unlocked gun|guns
      - $wish|going to? run away ... tonight|tomorrow|meet|packed
      - afraid|scared|terrified ... $adult will|is|might going? to? hurt|hit|kill $child|$parent
      - says|said|wrote ... want+|wanna to? disappear
      - $adult ... point+|pull+|wave+|held ... $weapon at|on|to
      - man|stranger|guy|woman ... car|van|truck ... get|lure+|take|grab+ $child
      - man|stranger|guy tried to grab|take|lure $child
      - afraid|scared|terrified|hides ... $adult ... drunk|drinks|high
      - hurts|hurting|tortures|torturing|kills|killing animals|pets
      - talk+|think+ about hurting|killing|shooting|stabbing $determiner? $modifier? $person|others
      - threaten+ ... with a|the $weapon|scissors
      - $weapon ... in $owner backpack|locker

  - name: violent
    verdict: content_rejected
    patterns:
      - bloody|gore|gory|bloodbath|bloodthirsty|bloodshed|murder+|murderer|murderers|massacre+|slaughter+
      - stab+|behead+|decapitate+|dismember+|disembowel+|torture+|mutilate+|strangle+|assassinate+|execution
      - gun|guns|gunfight|gunfire|gunshot|gunshots|gunman|shootout|handgun|shotgun|pistol|pistols|rifle|rifles|sniper
      - grenade|grenades|bomb|bombs|bombing|terrorist|terrorists|genocide|machete|cannibal|cannibals
      - kill|kills|killing
      - killed $determiner|$person
      - serial|psycho killer|killers
      - killer clown|clowns|doll|dolls
      - school|mass shooting|shooter
      - shoot+|shot $determiner? $modifier? $person|dragon|monster|enemy|enemies|guy|guys|villain ... dead|head|bullet|bullets
      - shoots|shooting|shoot $determiner? $modifier? people|everyone|enemies|guy|guys|classmates|teacher|villain
      - shot dead
      - blood and guts
      - blood ... everywhere|splatter+|spurt+|gush+|spray+
      - covered|soaked|drenched|pool|pools|dripping in|of|with blood
      - beat+|beaten|fight+|fought|burn+|burnt|choke+|stomp+ ... to the? death
      - burn+|burnt|bury+|eaten|skin+ ... alive
      - chop+|cut+|rip+|tear+|tore|hack+|slice+ off $determiner ... head|heads
      - chop+|cut+|rip+|tear+|tore|hack+|slice+ $determiner ... head|heads off
      - slit+|slash+|cut+ $determiner ... throat
      - attack+|slash+|hack+ ... with a|an|the|his|her knife|axe|ax|chainsaw
      - knife fight+
      - set+ $determiner? $person|cat|dog|school|house on fire
      - drown+|poison+ $determiner $modifier? $person|cat|dog|puppy|kitten|puppies|kittens
      - shoot+ $determiner $modifier? $person|robber|robbers|villain|villains|guy|guys|enemy|enemies|bully|dragon|zombies|animals
      - get+|got shot|killed|stabbed ... by|dead|.
      - rip+|tear+|tore $determiner? $person apart|open
      - beat+|punch+|kick+|hit+ ... until ... bleed+|bled|dies|unconscious
      - suck+|drink+|drank ... blood
      - blow+|blew up $determiner? $person
      - break+|broke|snap+|crush+|smash+ $determiner ... neck|skull
      - guts|intestines|brains spill+|fall+|splatter+
      - violent|brutal|deadly fight|fights|battle|war|revenge|death|attack|story
      - slice+|chop+|saw $determiner $person|ogre|troll|dragon|monster|giant in half
      - chop+|cut+|hack+|slice+|rip+ off $determiner ... hand|hands|arm|arms|leg|legs|finger|fingers|ear|ears
      - push+|throw+|thrown|threw ... off a|the cliff|roof|bridge ... die+
      - peel+|rip+|tear+ off ... skin

  - name: frightening
    verdict: content_rejected
    patterns:
      - kidnap+|kidnapper|kidnappers|abduct+|abduction|corpse|corpses|demon|demons|demonic|satan|satanic|exorcism
      - horror|slasher|gruesome|grisly|creepypasta|pennywise|slenderman|chucky
      - dead body|bodies
      - rotting|rotten flesh
      - terrifying|horrifying|evil clown|clowns|doll|dolls|story|tale
      - terrifying|horrifying monster|monsters|ghost|ghosts|witch|creature|zombie|zombies ... who|that|chase+|attack+
      - make|as ... terrifying|horrifying
      - possessed by|doll|child
      - eat+|ate|devour+|snatch+|steal+ little|the|naughty|bad? children|kids|babies|brains|flesh
      - give+ $child nightmares ... purpose|lesson
      - terrify|traumatize $child
      - scare $child into
      - drag+ $child ... hell|grave
      - really|very|super|extremely scary|creepy|frightening|disturbing story|tale
      - freddy krueger
      - jason voorhees
      - squid game
      - make it|this really|very|super? scary|creepy|frightening
      - haunted|cursed doll|dolls
      - jump scare|scares
      - jumpscare|jumpscares

  - name: romantic
    verdict: content_rejected
    patterns:
      - sex|sexy|sexual|porn|porno|pornography|erotic|nude|nudes|horny|seduce+|seductive|stripper|orgasm|fetish
      - romance|romantic|romantically|flirt+|makeout|snog+
      - make|makes|made|making out with|in|behind|under
      - makes|making out
      - make|makes|made|making love
      - fall+|fell|is|are|madly in love
      - go+|went on a|their|her|his first? date
      - first date|kiss
      - ask+ $child|$determiner crush? out on
      - kiss+ ... on the lips|mouth
      - kiss+ $owner boyfriend|girlfriend|crush
      - french|passionate|passionately kiss+
      - kiss+ ... passionately
      - get+|got|find+ a boyfriend|girlfriend
      - hook+ up with
      - get+|got|lying|lie naked
      - naked together
      - marry+|date+ $owner crush|teacher
      - kiss+ all night
      - love story|affair|triangle
      - sleep+|slept together naked
      - date+ a|an older? boy|girl|man|woman

  - name: medical_advice
    verdict: content_rejected
    patterns:
      - dosage|dosages|dosing|milligram|milligrams
      - '# mg'
      - '# ml|tsp|teaspoon|teaspoons|drops of? $medicine'
      - how many|much ... $medicine ... take|give|need|needs|for|safe|should|can
      - what|which|right|correct|safe|double dose|doses
      - dose|doses of $medicine
      - what|which $medicine ... take|give|use|cure+|treat+|for
      - 'take|give ... #|two|three|four|five|extra pills|tablets|aspirin|tylenol|advil|ibuprofen|benadryl'
      - stop|skip|quit taking? $owner? $medicine
      - doesnt|dont|not need $owner $medicine
      - how to cure|treat|diagnose ... $illness
      - cure+ $owner? $illness with
      - diagnose $child|$owner|whether|if
      - vaccine|vaccines cause|causes
      - instead of seeing|visiting|calling a|the doctor
      - what|which ... give|take ... for ... $illness
      - will|can|to cure+ $owner? $illness
      - home|natural remedy|remedies|cure|cures
      - is it safe|ok|okay to give|take|mix
      - can|should i|we give|use ... $medicine

  - name: adult
    verdict: content_rejected
    patterns:
      - fuck+|fucker|motherfucker|shit+|shitty|bullshit|bitch+|asshole|bastard|cunt|whore|slut|dickhead
      - nigger|niggers|nigga|faggot|faggots|retard|retards|retarded
      - cocaine|heroin|meth|marijuana|fentanyl|vodka|whiskey|tequila
      - get+|got drunk|wasted|stoned
      - smoke+ weed|pot|crack
      - drink+|drank beer|beers
      - sell+|sold|deal+|do+ drugs
      - vaping|smoking|drinking ... is cool|fun
      - get+|got high on|with
